/tips:
  get:
    operationId: listTips
    summary: List tips, newest first
    security: []
    parameters:
      - name: listingId
        in: query
        schema: { $ref: '../schemas/common.yaml#/Id' }
      - name: userId
        in: query
        schema: { $ref: '../schemas/common.yaml#/Id' }
      - $ref: '../parameters.yaml#/City'
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/tips.yaml#/TipPage' } } }
      default: { $ref: '../responses.yaml#/Error' }
  post:
    operationId: createTip
    summary: Write a tip
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/tips.yaml#/TipInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '../schemas/tips.yaml#/Tip' } } }
      default: { $ref: '../responses.yaml#/Error' }

/tips/{id}:
  delete:
    operationId: deleteTip
    summary: Delete an own tip
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
