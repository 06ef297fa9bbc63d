HomeContent:
  type: object
  additionalProperties: false
  required: [sights, events, tips]
  properties:
    sights: { type: array, items: { $ref: '#/components/schemas/ListingSummary' } }
    events: { type: array, items: { $ref: '#/components/schemas/EventSummary' } }
    tips: { type: array, items: { $ref: '#/components/schemas/Tip' } }
