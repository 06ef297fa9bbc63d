/channels:
  get:
    operationId: listChannels
    summary: List TV and radio channels
    security: []
    parameters:
      - name: kind
        in: query
        schema: { $ref: '../schemas/channels.yaml#/ChannelKind' }
      - name: language
        in: query
        schema: { $ref: '../schemas/channels.yaml#/ChannelLanguage' }
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/channels.yaml#/ChannelPage' } } }
      default: { $ref: '../responses.yaml#/Error' }

/channels/{id}:
  get:
    operationId: getChannel
    summary: Get a channel
    security: []
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/channels.yaml#/Channel' } } }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/channels:
  get:
    operationId: listAllChannels
    summary: List all channels
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Query'
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/channels.yaml#/ChannelPage' } } }
      default: { $ref: '../responses.yaml#/Error' }
  post:
    operationId: createChannel
    summary: Create a channel
    security: [{ moderator: [] }]
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/channels.yaml#/ChannelInput' } } }
    responses:
      '201':
        description: Created
        content:
          { application/json: { schema: { $ref: '../schemas/common.yaml#/CreatedResource' } } }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/channels/{id}:
  get:
    operationId: getChannelForEditing
    summary: Get a channel for editing
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/channels.yaml#/Channel' } } }
      default: { $ref: '../responses.yaml#/Error' }
  put:
    operationId: updateChannel
    summary: Replace a channel
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/channels.yaml#/ChannelInput' } } }
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
  delete:
    operationId: deleteChannel
    summary: Delete a channel
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
