// Metro needs no Babel config, but jest-expo's presets cannot read React Native's Flow without it.
module.exports = { presets: ['babel-preset-expo'] };
