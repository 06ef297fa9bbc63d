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
    category: { $ref: '#/components/schemas/AdCategory' }
    price: { type: number, minimum: 0, maximum: 100000000, nullable: true }
    city: { $ref: '#/components/schemas/City' }
    photoIds:
      {
        type: array,
        maxItems: 8,
        uniqueItems: true,
        items: { $ref: '#/components/schemas/MediaId' },
      }
    contactMethod: { $ref: '#/components/schemas/AdContactMethod' }
    phone: { type: string, maxLength: 30, description: 'Stored only if contactMethod is phone' }
    clientKey: { $ref: '#/components/schemas/ClientKey' }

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
    id: { $ref: '#/components/schemas/Id' }
    userId: { $ref: '#/components/schemas/Id' }
    author: { $ref: '#/components/schemas/Author' }
    title: { type: string }
    description: { type: string }
    category: { $ref: '#/components/schemas/AdCategory' }
    price: { type: number, nullable: true }
    currency: { type: string, enum: [TRY] }
    city: { $ref: '#/components/schemas/City' }
    photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
    contactMethod: { $ref: '#/components/schemas/AdContactMethod' }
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
    items: { type: array, items: { $ref: '#/components/schemas/Ad' } }
    nextCursor: { type: string, nullable: true }
