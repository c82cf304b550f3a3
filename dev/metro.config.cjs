module.exports = require('@train-times/app/create-metro-config')(__dirname);
