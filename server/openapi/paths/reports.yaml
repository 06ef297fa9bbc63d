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
