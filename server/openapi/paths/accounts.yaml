/auth/request:
  post:
    operationId: requestCode
    summary: Send a six-digit code to a phone number or an e-mail address
    security: []
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/accounts.yaml#/Contact' } } }
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/accounts.yaml#/CodeRequestResult' } } }
      default: { $ref: '../responses.yaml#/Error' }

/auth/verify:
  post:
    operationId: verifyCode
    summary: Exchange a code for a session
    security: []
    requestBody:
      required: true
      content:
        { application/json: { schema: { $ref: '../schemas/accounts.yaml#/ContactVerification' } } }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/accounts.yaml#/Session' } } }
      default: { $ref: '../responses.yaml#/Error' }

/auth/sign-out:
  post:
    operationId: signOut
    summary: Revoke the session, its sockets and its push token
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/me:
  get:
    operationId: getAccount
    summary: Get the own account
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/accounts.yaml#/Account' } } }
      default: { $ref: '../responses.yaml#/Error' }
  patch:
    operationId: updateAccount
    summary: Edit the own profile
    requestBody:
      required: true
      content:
        { application/json: { schema: { $ref: '../schemas/accounts.yaml#/AccountChanges' } } }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/accounts.yaml#/Account' } } }
      default: { $ref: '../responses.yaml#/Error' }
  delete:
    operationId: deleteAccount
    summary: Delete the own account with its content and files, and anonymize its bookings
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/me/badges:
  get:
    operationId: getBadges
    summary: Count unread notifications and messages
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/accounts.yaml#/Badges' } } }
      default: { $ref: '../responses.yaml#/Error' }

/me/export:
  get:
    operationId: exportAccount
    summary: Get all data of the own account
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/accounts.yaml#/AccountExport' } } }
      default: { $ref: '../responses.yaml#/Error' }

/me/contacts:
  post:
    operationId: addContact
    summary: Verify and set a phone number or an e-mail address
    requestBody:
      required: true
      content:
        { application/json: { schema: { $ref: '../schemas/accounts.yaml#/ContactVerification' } } }
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/accounts.yaml#/Account' } } }
      default: { $ref: '../responses.yaml#/Error' }

/me/push-token:
  put:
    operationId: setPushToken
    summary: Register the push token of this device
    requestBody:
      required: true
      content:
        { application/json: { schema: { $ref: '../schemas/accounts.yaml#/PushTokenInput' } } }
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
