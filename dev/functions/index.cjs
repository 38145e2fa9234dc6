// CommonJS, because an ES module would have to list every export by name.
const { createFunctions } = require('../../functions/createFunctions.js');
const { createDevContext } = require('../serverContext.js');
const { createDevEndpoints } = require('./devEndpoints.js');

const context = createDevContext();

module.exports = { ...createFunctions(context), ...createDevEndpoints(context) };
