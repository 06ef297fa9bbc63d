/events:
  get:
    operationId: listEvents
    summary: List the events of a date, or without one those that have not ended
    security: []
    parameters:
      - $ref: '#/components/parameters/Query'
      - $ref: '#/components/parameters/City'
      - name: date
        in: query
        schema: { $ref: '#/components/schemas/CalendarDate' }
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/EventPage' } } }
      default: { $ref: '#/components/responses/Error' }

/events/dates:
  get:
    operationId: listEventDates
    summary: List the dates of a month that have an event
    security: []
    parameters:
      - name: city
        in: query
        required: true
        schema: { $ref: '#/components/schemas/City' }
      - name: month
        in: query
        required: true
        schema: { type: string, pattern: '^2[0-9]{3}-(0[1-9]|1[0-2])$' }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/EventDateList' } } }
      default: { $ref: '#/components/responses/Error' }

/events/{id}:
  get:
    operationId: getEvent
    summary: Get an event
    security: []
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/Event' } } }
      default: { $ref: '#/components/responses/Error' }

/moderation/events:
  get:
    operationId: listAllEvents
    summary: List all events
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Query'
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/EventPage' } } }
      default: { $ref: '#/components/responses/Error' }
  post:
    operationId: createEvent
    summary: Create an event
    security: [{ moderator: [] }]
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/EventInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '#/components/schemas/CreatedResource' } } }
      default: { $ref: '#/components/responses/Error' }

/moderation/events/{id}:
  get:
    operationId: getEventForEditing
    summary: Get an event for editing
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/Event' } } }
      default: { $ref: '#/components/responses/Error' }
  put:
    operationId: updateEvent
    summary: Replace an event
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/EventInput' } } }
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
  delete:
    operationId: deleteEvent
    summary: Delete an event
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
