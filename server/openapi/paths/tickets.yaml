/tickets:
  get:
    operationId: listTickets
    summary: List own tickets, latest activity first
    parameters:
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/tickets.yaml#/TicketPage' } } }
      default: { $ref: '../responses.yaml#/Error' }
  post:
    operationId: createTicket
    summary: Open a ticket
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/tickets.yaml#/TicketInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '../schemas/tickets.yaml#/Ticket' } } }
      default: { $ref: '../responses.yaml#/Error' }

/tickets/{id}:
  get:
    operationId: getTicket
    summary: Get an own ticket
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/tickets.yaml#/Ticket' } } }
      default: { $ref: '../responses.yaml#/Error' }

/tickets/{id}/messages:
  post:
    operationId: addTicketMessage
    summary: Add a message to an own ticket
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content:
        { application/json: { schema: { $ref: '../schemas/tickets.yaml#/TicketMessageInput' } } }
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/tickets/{id}/close:
  post:
    operationId: closeOwnTicket
    summary: Close an own ticket
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/tickets:
  get:
    operationId: listTicketQueue
    summary: List the tickets of a status
    security: [{ moderator: [] }]
    parameters:
      - name: status
        in: query
        schema: { type: string, enum: [open, answered, closed], default: open }
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/tickets.yaml#/TicketPage' } } }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/tickets/{id}:
  get:
    operationId: getQueuedTicket
    summary: Get any ticket
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/tickets.yaml#/Ticket' } } }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/tickets/{id}/messages:
  post:
    operationId: answerTicket
    summary: Answer a ticket
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content:
        { application/json: { schema: { $ref: '../schemas/tickets.yaml#/TicketMessageInput' } } }
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/tickets/{id}/close:
  post:
    operationId: closeTicket
    summary: Close a ticket
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
