Utility: { type: string, enum: [water, gas, electricity, internet] }

Provider:
  type: object
  additionalProperties: false
  required: [id, city, utility, name, serviceArea, linkType, url]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    city: { anyOf: [{ $ref: 'places.yaml#/City' }, { $ref: 'common.yaml#/Null' }] }
    utility: { $ref: '#/Utility' }
    name: { type: string }
    serviceArea: { type: string }
    linkType: { type: string, enum: [payment, website, eDevlet] }
    url: { type: string }

ProviderPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/Provider' } }
    nextCursor: { type: string, nullable: true }

ProviderInput:
  type: object
  additionalProperties: false
  required: [utility, name, serviceArea]
  properties:
    city: { anyOf: [{ $ref: 'places.yaml#/City' }, { $ref: 'common.yaml#/Null' }] }
    utility: { $ref: '#/Utility' }
    name: { type: string, minLength: 2, maxLength: 100 }
    serviceArea: { type: string, minLength: 2, maxLength: 160 }
    serviceAreaTr: { type: string, maxLength: 160, nullable: true }
    serviceAreaRu: { type: string, maxLength: 160, nullable: true }
    websiteUrl: { type: string, maxLength: 500, nullable: true }
    paymentUrl: { type: string, maxLength: 500, nullable: true }

BillReminder:
  type: object
  additionalProperties: false
  required: [id, utility, providerName, subscriberNo, dueDay]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    utility: { $ref: '#/Utility' }
    providerName: { type: string }
    subscriberNo: { type: string }
    dueDay: { type: integer }

BillReminderList:
  type: object
  additionalProperties: false
  required: [items]
  properties:
    items: { type: array, items: { $ref: '#/BillReminder' } }

BillReminderInput:
  type: object
  additionalProperties: false
  required: [utility, providerName, subscriberNo, dueDay]
  properties:
    utility: { $ref: '#/Utility' }
    providerName: { type: string, minLength: 2, maxLength: 100 }
    subscriberNo: { type: string, minLength: 1, maxLength: 30 }
    dueDay: { type: integer, minimum: 1, maximum: 28 }
