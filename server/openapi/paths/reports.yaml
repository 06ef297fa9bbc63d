/reports:
  post:
    operationId: createReport
    summary: Report content to the moderators
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/ReportInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '#/components/schemas/CreatedResource' } } }
      default: { $ref: '#/components/responses/Error' }

/moderation/reports:
  get:
    operationId: listReports
    summary: List open reports, oldest first
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportPage' } } }
      default: { $ref: '#/components/responses/Error' }

/moderation/reports/{id}/dismiss:
  post:
    operationId: dismissReport
    summary: Resolve a report without action
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/moderation/reports/{id}/remove:
  post:
    operationId: removeReportedContent
    summary: Remove the content and resolve every report about it
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/ReasonInput' } } }
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/moderation/suspensions:
  get:
    operationId: listSuspensions
    summary: List suspended members
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/SuspensionPage' } } }
      default: { $ref: '#/components/responses/Error' }

/moderation/suspensions/{id}:
  put:
    operationId: suspendMember
    summary: Suspend the member with this id
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/ReasonInput' } } }
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
  delete:
    operationId: restoreMember
    summary: Restore the member with this id
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/moderation/actions:
  get:
    operationId: listModerationActions
    summary: List the actions of moderators, newest first
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '#/components/schemas/ModerationActionPage' } } }
      default: { $ref: '#/components/responses/Error' }
