/conversations:
  get:
    operationId: listConversations
    summary: List the inbox, most recently active first
    parameters:
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/chat.yaml#/ConversationPage' } } }
      default: { $ref: '../responses.yaml#/Error' }
  post:
    operationId: openConversation
    summary: Get the conversation with a friend, or open an enquiry about a listing or an ad
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/chat.yaml#/ConversationInput' } } }
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/common.yaml#/CreatedResource' } } }
      default: { $ref: '../responses.yaml#/Error' }

/conversations/{id}:
  get:
    operationId: getConversation
    summary: Get an own conversation
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/chat.yaml#/Conversation' } } }
      default: { $ref: '../responses.yaml#/Error' }

/conversations/{id}/read:
  post:
    operationId: markConversationRead
    summary: Mark the messages up to one as read
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/chat.yaml#/ReadPositionInput' } } }
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/conversations/{id}/messages:
  get:
    operationId: listMessages
    summary: List messages, newest first
    parameters:
      - $ref: '../parameters.yaml#/Id'
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/chat.yaml#/MessagePage' } } }
      default: { $ref: '../responses.yaml#/Error' }
  post:
    operationId: sendMessage
    summary: Send a message, which both members receive as the socket event message:created
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/chat.yaml#/MessageInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '../schemas/chat.yaml#/Message' } } }
      default: { $ref: '../responses.yaml#/Error' }

/conversations/{id}/location-shares:
  get:
    operationId: listLocationShares
    summary: List the running location shares of a conversation
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/chat.yaml#/LocationShareList' } } }
      default: { $ref: '../responses.yaml#/Error' }
  post:
    operationId: startLocationShare
    summary: Share the live location with a friend or a match
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content:
        { application/json: { schema: { $ref: '../schemas/chat.yaml#/LocationShareInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '../schemas/chat.yaml#/LocationShare' } } }
      default: { $ref: '../responses.yaml#/Error' }

/location-shares/{id}/position:
  put:
    operationId: updateSharedPosition
    summary: Replace the position, at most every 30 s, and emit location:updated
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/chat.yaml#/SharedPosition' } } }
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/location-shares/{id}:
  delete:
    operationId: stopLocationShare
    summary: Stop an own share and emit location:ended
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
