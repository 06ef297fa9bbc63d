/notifications:
  get:
    operationId: listNotifications
    summary: List the inbox, newest first
    parameters:
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content:
          {
            application/json:
              { schema: { $ref: '../schemas/notifications.yaml#/NotificationPage' } },
          }
      default: { $ref: '../responses.yaml#/Error' }

/notifications/settings:
  get:
    operationId: getNotificationSettings
    summary: Get the toggles of each topic
    responses:
      '200':
        description: OK
        content:
          {
            application/json:
              { schema: { $ref: '../schemas/notifications.yaml#/NotificationSettings' } },
          }
      default: { $ref: '../responses.yaml#/Error' }
  patch:
    operationId: updateNotificationSettings
    summary: Set one toggle
    requestBody:
      required: true
      content:
        {
          application/json:
            { schema: { $ref: '../schemas/notifications.yaml#/NotificationToggle' } },
        }
    responses:
      '200':
        description: OK
        content:
          {
            application/json:
              { schema: { $ref: '../schemas/notifications.yaml#/NotificationSettings' } },
          }
      default: { $ref: '../responses.yaml#/Error' }

/notifications/read:
  post:
    operationId: markAllNotificationsRead
    summary: Mark every notification as read
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/notifications/{id}/read:
  post:
    operationId: markNotificationRead
    summary: Mark one notification as read
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/notifications/{id}:
  delete:
    operationId: deleteNotification
    summary: Delete a notification
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
