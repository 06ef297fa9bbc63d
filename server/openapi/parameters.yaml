Id: { name: id, in: path, required: true, schema: { $ref: 'schemas/common.yaml#/Id' } }
Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 1000 } }
Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 20 } }
City: { name: city, in: query, schema: { $ref: 'schemas/places.yaml#/City' } }
Category: { name: category, in: query, schema: { $ref: 'schemas/listings.yaml#/Category' } }
Query:
  name: q
  in: query
  allowReserved: true
  allowEmptyValue: true
  schema: { $ref: 'schemas/common.yaml#/SearchText' }
