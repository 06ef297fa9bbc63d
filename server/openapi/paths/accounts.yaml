/auth/request:
  post:
    operationId: requestCode
    summary: Send a six-digit code to a phone number or an e-mail address
    security: []
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/Contact' } } }
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '#/components/schemas/CodeRequestResult' } } }
      default: { $ref: '#/components/responses/Error' }

/auth/verify:
  post:
    operationId: verifyCode
    summary: Exchange a code for a session
    security: []
    requestBody:
      required: true
      content:
        { application/json: { schema: { $ref: '#/components/schemas/ContactVerification' } } }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
      default: { $ref: '#/components/responses/Error' }

/auth/sign-out:
  post:
    operationId: signOut
    summary: Revoke the session, its sockets and its push token
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/me:
  get:
    operationId: getAccount
    summary: Get the own account
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
      default: { $ref: '#/components/responses/Error' }
  patch:
    operationId: updateAccount
    summary: Edit the own profile
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/AccountChanges' } } }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
      default: { $ref: '#/components/responses/Error' }
  delete:
    operationId: deleteAccount
    summary: Delete the own account with its content and files, and anonymize its bookings
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/me/badges:
  get:
    operationId: getBadges
    summary: Count unread notifications and messages
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/Badges' } } }
      default: { $ref: '#/components/responses/Error' }

/me/export:
  get:
    operationId: exportAccount
    summary: Get all data of the own account
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/AccountExport' } } }
      default: { $ref: '#/components/responses/Error' }

/me/contacts:
  post:
    operationId: addContact
    summary: Verify and set a phone number or an e-mail address
    requestBody:
      required: true
      content:
        { application/json: { schema: { $ref: '#/components/schemas/ContactVerification' } } }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
      default: { $ref: '#/components/responses/Error' }

/me/push-token:
  put:
    operationId: setPushToken
    summary: Register the push token of this device
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/PushTokenInput' } } }
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
