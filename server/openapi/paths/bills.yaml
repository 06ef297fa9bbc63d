/bills/providers:
  get:
    operationId: listProviders
    summary: List the utility providers of a city and the nationwide ones
    security: []
    parameters:
      - $ref: '#/components/parameters/City'
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/ProviderPage' } } }
      default: { $ref: '#/components/responses/Error' }

/bills/reminders:
  get:
    operationId: listReminders
    summary: List own bill reminders, at most 15
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/BillReminderList' } } }
      default: { $ref: '#/components/responses/Error' }
  post:
    operationId: createReminder
    summary: Create a bill reminder
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/BillReminderInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '#/components/schemas/CreatedResource' } } }
      default: { $ref: '#/components/responses/Error' }

/bills/reminders/{id}:
  put:
    operationId: updateReminder
    summary: Replace an own bill reminder
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/BillReminderInput' } } }
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
  delete:
    operationId: deleteReminder
    summary: Delete an own bill reminder
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/moderation/providers:
  get:
    operationId: listAllProviders
    summary: List all providers
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Query'
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/ProviderPage' } } }
      default: { $ref: '#/components/responses/Error' }
  post:
    operationId: createProvider
    summary: Create a utility provider
    security: [{ moderator: [] }]
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/ProviderInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '#/components/schemas/CreatedResource' } } }
      default: { $ref: '#/components/responses/Error' }

/moderation/providers/{id}:
  get:
    operationId: getProvider
    summary: Get a utility provider for editing
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/ProviderInput' } } }
      default: { $ref: '#/components/responses/Error' }
  put:
    operationId: updateProvider
    summary: Replace a utility provider
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/ProviderInput' } } }
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
  delete:
    operationId: deleteProvider
    summary: Delete a utility provider
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
