/taxi-operators:
  get:
    operationId: listTaxiOperators
    summary: List up to 20 operators within 100 km, those on duty first
    security: []
    parameters:
      - name: lat
        in: query
        required: true
        schema: { $ref: '#/components/schemas/Latitude' }
      - name: lng
        in: query
        required: true
        schema: { $ref: '#/components/schemas/Longitude' }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/TaxiOperatorList' } } }
      default: { $ref: '#/components/responses/Error' }

/taxi:
  get:
    operationId: listOwnTaxiRequests
    summary: List the member's taxi requests
    parameters:
      - name: period
        in: query
        schema: { $ref: '#/components/schemas/RequestPeriod' }
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/TaxiRequestPage' } } }
      default: { $ref: '#/components/responses/Error' }
  post:
    operationId: createTaxiRequest
    summary: Send a request to an operator
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/TaxiRequestInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '#/components/schemas/TaxiRequest' } } }
      default: { $ref: '#/components/responses/Error' }

/taxi/{id}:
  get:
    operationId: getTaxiRequest
    summary: Get a request as its member or as the operator
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/TaxiRequest' } } }
      default: { $ref: '#/components/responses/Error' }

/taxi/{id}/accept:
  post:
    operationId: acceptTaxiRequest
    summary: Accept a request as the operator
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/TaxiAcceptance' } } }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/TaxiRequest' } } }
      default: { $ref: '#/components/responses/Error' }

/taxi/{id}/decline:
  post:
    operationId: declineTaxiRequest
    summary: Decline a request as the operator
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/TaxiRequest' } } }
      default: { $ref: '#/components/responses/Error' }

/taxi/{id}/arrive:
  post:
    operationId: markTaxiArrived
    summary: Report that the taxi is at the pickup point
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/TaxiRequest' } } }
      default: { $ref: '#/components/responses/Error' }

/taxi/{id}/finish:
  post:
    operationId: finishTaxiTrip
    summary: Report that the trip is done
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/TaxiRequest' } } }
      default: { $ref: '#/components/responses/Error' }

/taxi/{id}/cancel:
  post:
    operationId: cancelTaxiRequest
    summary: Cancel a request as its member or as the operator
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/TaxiRequest' } } }
      default: { $ref: '#/components/responses/Error' }

/listings/{id}/taxi:
  get:
    operationId: listOperatorTaxiRequests
    summary: List the taxi requests of an own listing
    parameters:
      - $ref: '#/components/parameters/Id'
      - name: period
        in: query
        schema: { $ref: '#/components/schemas/RequestPeriod' }
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/TaxiRequestPage' } } }
      default: { $ref: '#/components/responses/Error' }
