ReportTargetType:
  {
    type: string,
    enum: [listing, tip, ad, post, comment, galleryPhoto, member, meetProfile, message],
  }

ReportReason: { type: string, enum: [spam, incorrect, offensive, harassment, fraud, other] }

ReportInput:
  type: object
  additionalProperties: false
  required: [targetType, targetId, reason]
  properties:
    targetType: { $ref: '#/ReportTargetType' }
    targetId: { $ref: 'common.yaml#/Id' }
    reason: { $ref: '#/ReportReason' }
    details: { type: string, maxLength: 500 }

ReportedContent:
  type: object
  additionalProperties: false
  required: [title, text, media]
  properties:
    title: { type: string, nullable: true }
    text: { type: string, nullable: true }
    media: { type: array, items: { $ref: 'media.yaml#/Media' } }

Report:
  type: object
  additionalProperties: false
  required:
    [
      id,
      targetType,
      targetId,
      reason,
      details,
      reporterName,
      author,
      isAuthorSuspended,
      content,
      createdAt,
    ]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    targetType: { $ref: '#/ReportTargetType' }
    targetId: { $ref: 'common.yaml#/Id' }
    reason: { $ref: '#/ReportReason' }
    details: { type: string, nullable: true }
    reporterName: { type: string, nullable: true }
    author: { anyOf: [{ $ref: 'accounts.yaml#/Author' }, { $ref: 'common.yaml#/Null' }] }
    isAuthorSuspended: { type: boolean }
    content: { $ref: '#/ReportedContent' }
    createdAt: { type: string, format: date-time }

ReportPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/Report' } }
    nextCursor: { type: string, nullable: true }

Suspension:
  type: object
  additionalProperties: false
  required: [id, member, reason, suspendedAt]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    member: { $ref: 'accounts.yaml#/Author' }
    reason: { type: string }
    suspendedAt: { type: string, format: date-time }

SuspensionPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/Suspension' } }
    nextCursor: { type: string, nullable: true }

ModerationAction:
  type: object
  additionalProperties: false
  required: [id, moderatorName, action, targetType, targetId, targetName, reason, createdAt]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    moderatorName: { type: string, nullable: true }
    action:
      {
        type: string,
        enum:
          [
            approve,
            reject,
            create,
            update,
            delete,
            reply,
            close,
            dismiss,
            remove,
            suspend,
            restore,
          ],
      }
    targetType: { type: string }
    targetId: { type: string }
    targetName: { type: string, nullable: true }
    reason: { type: string, nullable: true }
    createdAt: { type: string, format: date-time }

ModerationActionPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/ModerationAction' } }
    nextCursor: { type: string, nullable: true }
