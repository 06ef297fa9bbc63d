AdCategory:
  {
    type: string,
    enum: [furniture, electronics, appliances, clothing, children, hobbies, services, jobs, other],
  }

AdContactMethod: { type: string, enum: [chat, phone] }

AdInput:
  type: object
  additionalProperties: false
  required: [title, category, city, contactMethod]
  properties:
    title: { type: string, minLength: 5, maxLength: 80 }
    description: { type: string, maxLength: 2000 }
    category: { $ref: '#/AdCategory' }
    price: { type: number, minimum: 0, maximum: 100000000, nullable: true }
    city: { $ref: 'places.yaml#/City' }
    photoIds:
      { type: array, maxItems: 8, uniqueItems: true, items: { $ref: 'media.yaml#/MediaId' } }
    contactMethod: { $ref: '#/AdContactMethod' }
    phone: { type: string, maxLength: 30, description: 'Stored only if contactMethod is phone' }
    clientKey: { $ref: 'common.yaml#/ClientKey' }

AdApproval:
  type: object
  additionalProperties: false
  required: [version]
  properties:
    version: { type: integer, description: 'The version that the moderator has read' }

Ad:
  type: object
  additionalProperties: false
  required:
    [
      id,
      userId,
      author,
      title,
      description,
      category,
      price,
      currency,
      city,
      photos,
      contactMethod,
      phone,
      status,
      rejectReason,
      version,
      submittedAt,
      publishedAt,
      expiresAt,
    ]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    userId: { $ref: 'common.yaml#/Id' }
    author: { $ref: 'accounts.yaml#/Author' }
    title: { type: string }
    description: { type: string }
    category: { $ref: '#/AdCategory' }
    price: { type: number, nullable: true }
    currency: { type: string, enum: [TRY] }
    city: { $ref: 'places.yaml#/City' }
    photos: { type: array, items: { $ref: 'media.yaml#/Photo' } }
    contactMethod: { $ref: '#/AdContactMethod' }
    phone: { type: string, nullable: true }
    status: { type: string, enum: [pending, active, sold, rejected, expired] }
    rejectReason: { type: string, nullable: true }
    version: { type: integer }
    submittedAt: { type: string, format: date-time }
    publishedAt: { type: string, format: date-time, nullable: true }
    expiresAt: { type: string, format: date-time, nullable: true }

AdPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/Ad' } }
    nextCursor: { type: string, nullable: true }
