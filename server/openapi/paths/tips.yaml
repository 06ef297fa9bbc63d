/tips:
  get:
    operationId: listTips
    summary: List tips, newest first
    security: []
    parameters:
      - name: listingId
        in: query
        schema: { $ref: '#/components/schemas/Id' }
      - name: userId
        in: query
        schema: { $ref: '#/components/schemas/Id' }
      - $ref: '#/components/parameters/City'
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/TipPage' } } }
      default: { $ref: '#/components/responses/Error' }
  post:
    operationId: createTip
    summary: Write a tip
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/TipInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '#/components/schemas/Tip' } } }
      default: { $ref: '#/components/responses/Error' }

/tips/{id}:
  delete:
    operationId: deleteTip
    summary: Delete an own tip
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
