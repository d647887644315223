export const isBoolean = value => typeof value === 'boolean'
export const isObject = value => typeof value === 'object' && value !== null
export const isNonEmptyString = value => typeof value === 'string' && value !== ''
export const isNonNegativeInteger = value => Number.isInteger(value) && value >= 0
export const isDateTime = value => typeof value === 'string' && !Number.isNaN(Date.parse(value))

export const allowValues = allowedValues => value => allowedValues.includes(value)
export const allowNull = isValid => value => value === null || isValid(value)
