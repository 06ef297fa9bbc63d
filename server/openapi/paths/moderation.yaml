/moderation/counts:
  get:
    operationId: countQueueItems
    summary: Count the items that wait in each queue
    security: [{ moderator: [] }]
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/QueueCounts' } } }
      default: { $ref: '#/components/responses/Error' }
