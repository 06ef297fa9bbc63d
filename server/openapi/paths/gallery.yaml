/gallery:
  get:
    operationId: listGalleryPhotos
    summary: List approved photos, newest first
    security: []
    parameters:
      - $ref: '../parameters.yaml#/City'
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/gallery.yaml#/GalleryPhotoPage' } } }
      default: { $ref: '../responses.yaml#/Error' }
  post:
    operationId: submitGalleryPhoto
    summary: Submit a photo for review
    requestBody:
      required: true
      content:
        { application/json: { schema: { $ref: '../schemas/gallery.yaml#/GalleryPhotoInput' } } }
    responses:
      '201':
        description: Created
        content: { application/json: { schema: { $ref: '../schemas/gallery.yaml#/GalleryPhoto' } } }
      default: { $ref: '../responses.yaml#/Error' }

/gallery/{id}:
  get:
    operationId: getGalleryPhoto
    summary: Get an approved or own photo
    security: []
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '200':
        description: OK
        content: { application/json: { schema: { $ref: '../schemas/gallery.yaml#/GalleryPhoto' } } }
      default: { $ref: '../responses.yaml#/Error' }
  delete:
    operationId: deleteGalleryPhoto
    summary: Delete an own photo
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/me/gallery:
  get:
    operationId: listOwnGalleryPhotos
    summary: List own photos in every status
    parameters:
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/gallery.yaml#/GalleryPhotoPage' } } }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/gallery:
  get:
    operationId: listPendingGalleryPhotos
    summary: List pending photos, oldest first
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Cursor'
      - $ref: '../parameters.yaml#/Limit'
    responses:
      '200':
        description: OK
        content:
          { application/json: { schema: { $ref: '../schemas/gallery.yaml#/GalleryPhotoPage' } } }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/gallery/{id}/approve:
  post:
    operationId: approveGalleryPhoto
    summary: Approve a pending photo
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }

/moderation/gallery/{id}/reject:
  post:
    operationId: rejectGalleryPhoto
    summary: Reject a pending photo
    security: [{ moderator: [] }]
    parameters:
      - $ref: '../parameters.yaml#/Id'
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: '../schemas/common.yaml#/ReasonInput' } } }
    responses:
      '204': { $ref: '../responses.yaml#/NoContent' }
      default: { $ref: '../responses.yaml#/Error' }
