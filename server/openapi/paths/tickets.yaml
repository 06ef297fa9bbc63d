/tickets:
  get:
    operationId: listTickets
    summary: List own tickets, latest activity first
    parameters:
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/TicketPage' } } }
      default: { $ref: '#/components/responses/Error' }
  post:
    operationId: createTicket
    summary: Open a ticket
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/TicketInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '#/components/schemas/Ticket' } } }
      default: { $ref: '#/components/responses/Error' }

/tickets/{id}:
  get:
    operationId: getTicket
    summary: Get an own ticket
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/Ticket' } } }
      default: { $ref: '#/components/responses/Error' }

/tickets/{id}/messages:
  post:
    operationId: addTicketMessage
    summary: Add a message to an own ticket
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/TicketMessageInput' } } }
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/tickets/{id}/close:
  post:
    operationId: closeOwnTicket
    summary: Close an own ticket
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/moderation/tickets:
  get:
    operationId: listTicketQueue
    summary: List the tickets of a status
    security: [{ moderator: [] }]
    parameters:
      - name: status
        in: query
        schema: { type: string, enum: [open, answered, closed], default: open }
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/TicketPage' } } }
      default: { $ref: '#/components/responses/Error' }

/moderation/tickets/{id}:
  get:
    operationId: getQueuedTicket
    summary: Get any ticket
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/Ticket' } } }
      default: { $ref: '#/components/responses/Error' }

/moderation/tickets/{id}/messages:
  post:
    operationId: answerTicket
    summary: Answer a ticket
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/TicketMessageInput' } } }
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/moderation/tickets/{id}/close:
  post:
    operationId: closeTicket
    summary: Close a ticket
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
