/reports:
  post:
    operationId: createReport
    summary: Report content to the moderators
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/reports.yaml#/ReportInput' } } }
    responses:
      '201':
        description: Created
        content:
          { application/json: { schema: { $ref: '../schemas/common.yaml#/CreatedResource' } } }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/reports:
  get:
    operationId: listReports
    summary: List open reports, oldest first
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/reports.yaml#/ReportPage' } } }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/reports/{id}/dismiss:
  post:
    operationId: dismissReport
    summary: Resolve a report without action
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/reports/{id}/remove:
  post:
    operationId: removeReportedContent
    summary: Remove the content and resolve every report about it
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/common.yaml#/ReasonInput' } } }
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/suspensions:
  get:
    operationId: listSuspensions
    summary: List suspended members
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/reports.yaml#/SuspensionPage' } } }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/suspensions/{id}:
  put:
    operationId: suspendMember
    summary: Suspend the member with this id
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/common.yaml#/ReasonInput' } } }
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
  delete:
    operationId: restoreMember
    summary: Restore the member with this id
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/actions:
  get:
    operationId: listModerationActions
    summary: List the actions of moderators, newest first
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content:
          {
            application/json: { schema: { $ref: '../schemas/reports.yaml#/ModerationActionPage' } },
          }
      default: { $ref: '../responses.yaml#/Error' }
