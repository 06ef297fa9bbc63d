HomeContent:
  type: object
  additionalProperties: false
  required: [sights, events, tips]
  properties:
    sights: { type: array, items: { $ref: 'listings.yaml#/ListingSummary' } }
    events: { type: array, items: { $ref: 'events.yaml#/EventSummary' } }
    tips: { type: array, items: { $ref: 'tips.yaml#/Tip' } }
