/conversations:
  get:
    operationId: listConversations
    summary: List the inbox, most recently active first
    parameters:
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/ConversationPage' } } }
      default: { $ref: '#/components/responses/Error' }
  post:
    operationId: openConversation
    summary: Get the conversation with a friend, or open an enquiry about a listing or an ad
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/ConversationInput' } } }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/CreatedResource' } } }
      default: { $ref: '#/components/responses/Error' }

/conversations/{id}:
  get:
    operationId: getConversation
    summary: Get an own conversation
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/Conversation' } } }
      default: { $ref: '#/components/responses/Error' }

/conversations/{id}/read:
  post:
    operationId: markConversationRead
    summary: Mark the messages up to one as read
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/ReadPositionInput' } } }
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/conversations/{id}/messages:
  get:
    operationId: listMessages
    summary: List messages, newest first
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/MessagePage' } } }
      default: { $ref: '#/components/responses/Error' }
  post:
    operationId: sendMessage
    summary: Send a message, which both members receive as the socket event message:created
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/MessageInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
      default: { $ref: '#/components/responses/Error' }

/conversations/{id}/location-shares:
  get:
    operationId: listLocationShares
    summary: List the running location shares of a conversation
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '#/components/schemas/LocationShareList' } } }
      default: { $ref: '#/components/responses/Error' }
  post:
    operationId: startLocationShare
    summary: Share the live location with a friend or a match
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/LocationShareInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '#/components/schemas/LocationShare' } } }
      default: { $ref: '#/components/responses/Error' }

/location-shares/{id}/position:
  put:
    operationId: updateSharedPosition
    summary: Replace the position, at most every 30 s, and emit location:updated
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/SharedPosition' } } }
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/location-shares/{id}:
  delete:
    operationId: stopLocationShare
    summary: Stop an own share and emit location:ended
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
