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
    targetType: { $ref: '#/components/schemas/ReportTargetType' }
    targetId: { $ref: '#/components/schemas/Id' }
    reason: { $ref: '#/components/schemas/ReportReason' }
    details: { type: string, maxLength: 500 }
