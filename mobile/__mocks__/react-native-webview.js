const { View } = require('react-native');

module.exports = { WebView: View };
