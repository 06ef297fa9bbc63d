/health:
  get:
    operationId: getHealth
    summary: Run one trivial query
    security: []
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
      default: { $ref: '#/components/responses/Error' }

/config:
  get:
    operationId: getConfig
    summary: List the capabilities of this server
    security: []
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/ServerConfig' } } }
      default: { $ref: '#/components/responses/Error' }
