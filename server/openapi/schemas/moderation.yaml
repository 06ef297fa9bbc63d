QueueCounts: { type: object, additionalProperties: { type: integer } }
