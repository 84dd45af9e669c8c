const { createElement } = require('react');
const { Button } = require('react-native');

const AppleButton = ({ onPress }) =>
  createElement(Button, { title: 'Sign in with Apple', onPress });
AppleButton.Style = { WHITE: 'White' };
AppleButton.Type = { SIGN_IN: 'SignIn' };

const appleAuth = {
  isSupported: true,
  Operation: { LOGIN: 1 },
  Scope: { EMAIL: 0 },
  Error: { CANCELED: '1001' },
  performRequest: jest.fn(),
};

module.exports = { AppleButton, appleAuth };
