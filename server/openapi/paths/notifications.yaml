/notifications:
  get:
    operationId: listNotifications
    summary: List the inbox, newest first
    parameters:
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/NotificationPage' } } }
      default: { $ref: '#/components/responses/Error' }

/notifications/settings:
  get:
    operationId: getNotificationSettings
    summary: Get the toggles of each topic
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } } }
      default: { $ref: '#/components/responses/Error' }
  patch:
    operationId: updateNotificationSettings
    summary: Set one toggle
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/NotificationToggle' } } }
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } } }
      default: { $ref: '#/components/responses/Error' }

/notifications/read:
  post:
    operationId: markAllNotificationsRead
    summary: Mark every notification as read
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/notifications/{id}/read:
  post:
    operationId: markNotificationRead
    summary: Mark one notification as read
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/notifications/{id}:
  delete:
    operationId: deleteNotification
    summary: Delete a notification
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
