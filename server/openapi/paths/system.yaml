/health:
  get:
    operationId: getHealth
    summary: Run one trivial query
    security: []
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/common.yaml#/Health' } } }
      default: { $ref: '../responses.yaml#/Error' }

/config:
  get:
    operationId: getConfig
    summary: List the capabilities of this server
    security: []
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/common.yaml#/ServerConfig' } } }
      default: { $ref: '../responses.yaml#/Error' }
