/events:
  get:
    operationId: listEvents
    summary: List the events of a date, or without one those that have not ended
    security: []
    parameters:
      - $ref: '../parameters.yaml#/Query'
      - $ref: '../parameters.yaml#/City'
      - name: date
        in: query
        schema: { $ref: '../schemas/events.yaml#/CalendarDate' }
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/events.yaml#/EventPage' } } }
      default: { $ref: '../responses.yaml#/Error' }

/events/dates:
  get:
    operationId: listEventDates
    summary: List the dates of a month that have an event
    security: []
    parameters:
      - name: city
        in: query
        required: true
        schema: { $ref: '../schemas/places.yaml#/City' }
      - name: month
        in: query
        required: true
        schema: { type: string, pattern: '^2[0-9]{3}-(0[1-9]|1[0-2])$' }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/events.yaml#/EventDateList' } } }
      default: { $ref: '../responses.yaml#/Error' }

/events/{id}:
  get:
    operationId: getEvent
    summary: Get an event
    security: []
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/events.yaml#/Event' } } }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/events:
  get:
    operationId: listAllEvents
    summary: List all events
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Query'
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/events.yaml#/EventPage' } } }
      default: { $ref: '../responses.yaml#/Error' }
  post:
    operationId: createEvent
    summary: Create an event
    security: [{ moderator: [] }]
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/events.yaml#/EventInput' } } }
    responses:
      '201':
        description: Created
        content:
          { application/json: { schema: { $ref: '../schemas/common.yaml#/CreatedResource' } } }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/events/{id}:
  get:
    operationId: getEventForEditing
    summary: Get an event for editing
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/events.yaml#/Event' } } }
      default: { $ref: '../responses.yaml#/Error' }
  put:
    operationId: updateEvent
    summary: Replace an event
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/events.yaml#/EventInput' } } }
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
  delete:
    operationId: deleteEvent
    summary: Delete an event
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
