NotificationTopic: { type: string, enum: [bookings, favorites, messages, community, account] }

NotificationChannel: { type: string, enum: [sms, email, push] }

ChannelToggles:
  type: object
  additionalProperties: false
  required: [sms, email, push]
  properties:
    sms: { type: boolean }
    email: { type: boolean }
    push: { type: boolean }

Notification:
  type: object
  additionalProperties: false
  required: [id, topic, type, title, body, link, isRead, createdAt]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    topic: { $ref: '#/NotificationTopic' }
    type: { type: string }
    title: { type: string }
    body: { type: string }
    link: { type: string, description: 'The app path of its subject' }
    isRead: { type: boolean }
    createdAt: { type: string, format: date-time }

NotificationPage:
  type: object
  additionalProperties: false
  required: [items, nextCursor]
  properties:
    items: { type: array, items: { $ref: '#/Notification' } }
    nextCursor: { type: string, nullable: true }

NotificationSettings:
  type: object
  additionalProperties: false
  required: [availableChannels, topics]
  properties:
    availableChannels: { type: array, items: { $ref: '#/NotificationChannel' } }
    topics: { type: object, additionalProperties: { $ref: '#/ChannelToggles' } }

NotificationToggle:
  type: object
  additionalProperties: false
  required: [topic, channel, isEnabled]
  properties:
    topic: { $ref: '#/NotificationTopic' }
    channel: { $ref: '#/NotificationChannel' }
    isEnabled: { type: boolean }
