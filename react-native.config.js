module.exports = {
  dependencies: {
    // iOS reads QR codes itself, so it is spared this package's Google ML Kit.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
