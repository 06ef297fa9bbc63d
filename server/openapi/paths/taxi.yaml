/taxi-operators:
  get:
    operationId: listTaxiOperators
    summary: List up to 20 operators within 100 km, those on duty first
    security: []
    parameters:
      - name: lat
        in: query
        required: true
        schema: { $ref: '../schemas/common.yaml#/Latitude' }
      - name: lng
        in: query
        required: true
        schema: { $ref: '../schemas/common.yaml#/Longitude' }
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/taxi.yaml#/TaxiOperatorList' } } }
      default: { $ref: '../responses.yaml#/Error' }

/taxi:
  get:
    operationId: listOwnTaxiRequests
    summary: List the member's taxi requests
    parameters:
      - name: period
        in: query
        schema: { $ref: '../schemas/bookings.yaml#/RequestPeriod' }
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/taxi.yaml#/TaxiRequestPage' } } }
      default: { $ref: '../responses.yaml#/Error' }
  post:
    operationId: createTaxiRequest
    summary: Send a request to an operator
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/taxi.yaml#/TaxiRequestInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '../schemas/taxi.yaml#/TaxiRequest' } } }
      default: { $ref: '../responses.yaml#/Error' }

/taxi/{id}:
  get:
    operationId: getTaxiRequest
    summary: Get a request as its member or as the operator
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/taxi.yaml#/TaxiRequest' } } }
      default: { $ref: '../responses.yaml#/Error' }

/taxi/{id}/accept:
  post:
    operationId: acceptTaxiRequest
    summary: Accept a request as the operator
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/taxi.yaml#/TaxiAcceptance' } } }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/taxi.yaml#/TaxiRequest' } } }
      default: { $ref: '../responses.yaml#/Error' }

/taxi/{id}/decline:
  post:
    operationId: declineTaxiRequest
    summary: Decline a request as the operator
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/taxi.yaml#/TaxiRequest' } } }
      default: { $ref: '../responses.yaml#/Error' }

/taxi/{id}/arrive:
  post:
    operationId: markTaxiArrived
    summary: Report that the taxi is at the pickup point
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/taxi.yaml#/TaxiRequest' } } }
      default: { $ref: '../responses.yaml#/Error' }

/taxi/{id}/finish:
  post:
    operationId: finishTaxiTrip
    summary: Report that the trip is done
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/taxi.yaml#/TaxiRequest' } } }
      default: { $ref: '../responses.yaml#/Error' }

/taxi/{id}/cancel:
  post:
    operationId: cancelTaxiRequest
    summary: Cancel a request as its member or as the operator
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/taxi.yaml#/TaxiRequest' } } }
      default: { $ref: '../responses.yaml#/Error' }

/listings/{id}/taxi:
  get:
    operationId: listOperatorTaxiRequests
    summary: List the taxi requests of an own listing
    parameters:
      - $ref: '../parameters.yaml#/Id'
      - name: period
        in: query
        schema: { $ref: '../schemas/bookings.yaml#/RequestPeriod' }
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/taxi.yaml#/TaxiRequestPage' } } }
      default: { $ref: '../responses.yaml#/Error' }
