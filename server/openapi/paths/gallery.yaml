/gallery:
  get:
    operationId: listGalleryPhotos
    summary: List approved photos, newest first
    security: []
    parameters:
      - $ref: '#/components/parameters/City'
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/GalleryPhotoPage' } } }
      default: { $ref: '#/components/responses/Error' }
  post:
    operationId: submitGalleryPhoto
    summary: Submit a photo for review
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/GalleryPhotoInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '#/components/schemas/GalleryPhoto' } } }
      default: { $ref: '#/components/responses/Error' }

/gallery/{id}:
  get:
    operationId: getGalleryPhoto
    summary: Get an approved or own photo
    security: []
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/GalleryPhoto' } } }
      default: { $ref: '#/components/responses/Error' }
  delete:
    operationId: deleteGalleryPhoto
    summary: Delete an own photo
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/me/gallery:
  get:
    operationId: listOwnGalleryPhotos
    summary: List own photos in every status
    parameters:
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/GalleryPhotoPage' } } }
      default: { $ref: '#/components/responses/Error' }

/moderation/gallery:
  get:
    operationId: listPendingGalleryPhotos
    summary: List pending photos, oldest first
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Cursor'
      - $ref: '#/components/parameters/Limit'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '#/components/schemas/GalleryPhotoPage' } } }
      default: { $ref: '#/components/responses/Error' }

/moderation/gallery/{id}/approve:
  post:
    operationId: approveGalleryPhoto
    summary: Approve a pending photo
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }

/moderation/gallery/{id}/reject:
  post:
    operationId: rejectGalleryPhoto
    summary: Reject a pending photo
    security: [{ moderator: [] }]
    parameters:
      - $ref: '#/components/parameters/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '#/components/schemas/ReasonInput' } } }
    responses:
      '204': { $ref: '#/components/responses/NoContent' }
      default: { $ref: '#/components/responses/Error' }
