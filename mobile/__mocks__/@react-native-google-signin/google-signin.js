const { createElement } = require('react');
const { Button } = require('react-native');

const GoogleSigninButton = ({ onPress, disabled }) =>
  createElement(Button, { title: 'Sign in with Google', onPress, disabled });
GoogleSigninButton.Size = { Wide: 1 };
GoogleSigninButton.Color = { Light: 'light' };

const GoogleSignin = {
  configure: jest.fn(),
  hasPlayServices: jest.fn(async () => true),
  signIn: jest.fn(),
  signOut: jest.fn(async () => null),
};

module.exports = { GoogleSignin, GoogleSigninButton };
