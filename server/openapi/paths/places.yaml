/cities:
  get:
    operationId: listCities
    summary: List the provinces, or search provinces, regions, districts and towns
    security: []
    parameters:
      - $ref: '../parameters.yaml#/Query'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/places.yaml#/AreaList' } } }
      default: { $ref: '../responses.yaml#/Error' }

/geocode:
  get:
    operationId: geocodeText
    summary: Find places, addresses and listings. Results in city come first.
    security: []
    parameters:
      - $ref: '../parameters.yaml#/Query'
      - $ref: '../parameters.yaml#/City'
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/places.yaml#/GeocodeResultList' } } }
      default: { $ref: '../responses.yaml#/Error' }

/geocode/reverse:
  get:
    operationId: reverseGeocode
    summary: Name a point in Turkey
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
        content: { application/json: { schema: { $ref: '../schemas/places.yaml#/GeocodeResult' } } }
      default: { $ref: '../responses.yaml#/Error' }
