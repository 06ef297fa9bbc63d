/cities:
  get:
    operationId: listCities
    summary: List the provinces, or search provinces, regions, districts and towns
    security: []
    parameters:
      - $ref: '#/components/parameters/Query'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/AreaList' } } }
      default: { $ref: '#/components/responses/Error' }

/geocode:
  get:
    operationId: geocodeText
    summary: Find places, addresses and listings. Results in city come first.
    security: []
    parameters:
      - $ref: '#/components/parameters/Query'
      - $ref: '#/components/parameters/City'
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '#/components/schemas/GeocodeResultList' } } }
      default: { $ref: '#/components/responses/Error' }

/geocode/reverse:
  get:
    operationId: reverseGeocode
    summary: Name a point in Turkey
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
        content: { application/json: { schema: { $ref: '#/components/schemas/GeocodeResult' } } }
      default: { $ref: '#/components/responses/Error' }
