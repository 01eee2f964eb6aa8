// Its icon paths resolve through the assets link in this folder, since Expo reads none outside a project.
module.exports = require('../app.json');
