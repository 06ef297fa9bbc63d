TicketSummary:
  type: object
  additionalProperties: false
  required: [id, userId, author, subject, status, lastText, updatedAt]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    userId: { $ref: 'common.yaml#/Id' }
    author: { $ref: 'accounts.yaml#/Author' }
    subject: { type: string }
    status: { type: string, enum: [open, answered, closed] }
    lastText: { type: string }
    updatedAt: { type: string, format: date-time }

TicketPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/TicketSummary' } }
    nextCursor: { type: string, nullable: true }

TicketMessage:
  type: object
  additionalProperties: false
  required: [id, from, text, screenshot, at]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    from: { type: string, enum: [member, moderator] }
    text: { type: string }
    screenshot: { anyOf: [{ $ref: 'media.yaml#/Photo' }, { $ref: 'common.yaml#/Null' }] }
    at: { type: string, format: date-time }

Ticket:
  type: object
  additionalProperties: false
  required: [id, userId, author, subject, status, lastText, updatedAt, messages]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    userId: { $ref: 'common.yaml#/Id' }
    author: { $ref: 'accounts.yaml#/Author' }
    subject: { type: string }
    status: { type: string, enum: [open, answered, closed] }
    lastText: { type: string }
    updatedAt: { type: string, format: date-time }
    messages: { type: array, items: { $ref: '#/TicketMessage' } }

TicketInput:
  type: object
  additionalProperties: false
  required: [subject, text]
  properties:
    subject: { type: string, minLength: 3, maxLength: 100 }
    text: { type: string, minLength: 10, maxLength: 2000 }
    screenshotId: { $ref: 'media.yaml#/MediaId' }

TicketMessageInput:
  type: object
  additionalProperties: false
  required: [text]
  properties:
    text: { type: string, minLength: 1, maxLength: 2000 }
