/bills/providers:
  get:
    operationId: listProviders
    summary: List the utility providers of a city and the nationwide ones
    security: []
    parameters:
      - $ref: '../parameters.yaml#/City'
      - $ref: '../parameters.yaml#/Query'
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/bills.yaml#/ProviderPage' } } }
      default: { $ref: '../responses.yaml#/Error' }

/bills/reminders:
  get:
    operationId: listReminders
    summary: List own bill reminders, at most 15
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/bills.yaml#/BillReminderList' } } }
      default: { $ref: '../responses.yaml#/Error' }
  post:
    operationId: createReminder
    summary: Create a bill reminder
    requestBody:
      required: true
      content:
        { application/json: { schema: { $ref: '../schemas/bills.yaml#/BillReminderInput' } } }
    responses:
      '201':
        description: Created
        content:
          { application/json: { schema: { $ref: '../schemas/common.yaml#/CreatedResource' } } }
      default: { $ref: '../responses.yaml#/Error' }

/bills/reminders/{id}:
  put:
    operationId: updateReminder
    summary: Replace an own bill reminder
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content:
        { application/json: { schema: { $ref: '../schemas/bills.yaml#/BillReminderInput' } } }
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
  delete:
    operationId: deleteReminder
    summary: Delete an own bill reminder
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/providers:
  get:
    operationId: listAllProviders
    summary: List all providers
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Query'
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/bills.yaml#/ProviderPage' } } }
      default: { $ref: '../responses.yaml#/Error' }
  post:
    operationId: createProvider
    summary: Create a utility provider
    security: [{ moderator: [] }]
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/bills.yaml#/ProviderInput' } } }
    responses:
      '201':
        description: Created
        content:
          { application/json: { schema: { $ref: '../schemas/common.yaml#/CreatedResource' } } }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/providers/{id}:
  get:
    operationId: getProvider
    summary: Get a utility provider for editing
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/bills.yaml#/ProviderInput' } } }
      default: { $ref: '../responses.yaml#/Error' }
  put:
    operationId: updateProvider
    summary: Replace a utility provider
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/bills.yaml#/ProviderInput' } } }
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
  delete:
    operationId: deleteProvider
    summary: Delete a utility provider
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
