openapi: 3.0.3
info:
  title: Turkuaz API
  version: 1.0.0
  description: >-
    Messages and display names follow the Accept-Language header (en, tr or ru). Instants are UTC.
    Dates are days in Turkey (UTC+3). Prices are in lira.
servers:
  - url: /
# An operation requires a member unless it declares `security: []` or the moderator scheme.
security:
  - member: []
# src/apiDocument.js merges the files of paths/ and schemas/ into this document.
paths: {}
components:
  schemas: {}
  securitySchemes:
    member: { type: http, scheme: bearer, description: The session token of any member }
    moderator: { type: http, scheme: bearer, description: The session token of a moderator }
  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 1000 } }
    Limit:
      { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 20 } }
    City: { name: city, in: query, schema: { $ref: '#/components/schemas/City' } }
    Category: { name: category, in: query, schema: { $ref: '#/components/schemas/Category' } }
    Query:
      name: q
      in: query
      allowReserved: true
      allowEmptyValue: true
      schema: { $ref: '#/components/schemas/SearchText' }
  responses:
    NoContent: { description: Done }
    Error:
      description: A refusal or a failure
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
