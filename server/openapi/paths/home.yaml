/home:
  get:
    operationId: getHome
    summary: Get the top sights, the events of today and the latest tips of a city
    security: []
    parameters:
      - name: city
        in: query
        required: true
        schema: { $ref: '../schemas/places.yaml#/City' }
      - name: district
        in: query
        schema: { type: string, maxLength: 60 }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/home.yaml#/HomeContent' } } }
      default: { $ref: '../responses.yaml#/Error' }
