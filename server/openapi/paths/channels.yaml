/channels:
  get:
    operationId: listChannels
    summary: List TV and radio channels
    security: []
    parameters:
      - name: kind
        in: query
        schema: { $ref: '#/components/schemas/ChannelKind' }
      - name: language
        in: query
        schema: { $ref: '#/components/schemas/ChannelLanguage' }
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/ChannelPage' } } }
      default: { $ref: '#/components/responses/Error' }

/channels/{id}:
  get:
    operationId: getChannel
    summary: Get a channel
    security: []
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/Channel' } } }
      default: { $ref: '#/components/responses/Error' }

/moderation/channels:
  get:
    operationId: listAllChannels
    summary: List all channels
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Query'
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/ChannelPage' } } }
      default: { $ref: '#/components/responses/Error' }
  post:
    operationId: createChannel
    summary: Create a channel
    security: [{ moderator: [] }]
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/ChannelInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '#/components/schemas/CreatedResource' } } }
      default: { $ref: '#/components/responses/Error' }

/moderation/channels/{id}:
  get:
    operationId: getChannelForEditing
    summary: Get a channel for editing
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/Channel' } } }
      default: { $ref: '#/components/responses/Error' }
  put:
    operationId: updateChannel
    summary: Replace a channel
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/ChannelInput' } } }
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
  delete:
    operationId: deleteChannel
    summary: Delete a channel
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
