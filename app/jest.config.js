const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const projectFor = (platform) => {
    return {
        preset: `jest-expo/${platform}`,
        displayName: platform,
        testMatch: ['<rootDir>/test/*.test.js'],
        setupFiles: ['react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
        // The tests talk to a real server, which takes the Node build of axios.
        moduleNameMapper: { '^axios$': require.resolve('axios') },
        transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
            pattern.replace('(.pnpm|', '(@iconify-icons|'),
        ),
    };
};

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000, maxWorkers: 2 };
