import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, CodeGenerator, withMainApplication } from 'expo/config-plugins';

const KOTLIN_IMPORTS = [
  'com.facebook.react.modules.network.OkHttpClientProvider',
  'java.io.File',
  'java.util.concurrent.TimeUnit',
  'okhttp3.Cache',
];

// The factory runs once for each networking module, and OkHttp allows only one Cache for a directory.
const KOTLIN_STATEMENTS = `    val httpCache = Cache(File(cacheDir, "http-cache"), 10L * 1024 * 1024)
    OkHttpClientProvider.setOkHttpClientFactory {
      OkHttpClientProvider.createClientBuilder()
        .cache(httpCache)
        .connectTimeout(10, TimeUnit.SECONDS)
        .readTimeout(15, TimeUnit.SECONDS)
        .writeTimeout(15, TimeUnit.SECONDS)
        .pingInterval(15, TimeUnit.SECONDS)
        .build()
    }`;

/**
 * React Native's OkHttp client has no timeout, and aborting a request leaves its HTTP/2 connection in the pool. Without
 * a ping, every request after a silent loss of data would reuse that dead connection.
 */
export function withHttpTimeouts(config: ExpoConfig): ExpoConfig {
  return withMainApplication(config, (applicationConfig) => {
    const { modResults } = applicationConfig;
    modResults.contents = CodeGenerator.mergeContents({
      src: AndroidConfig.CodeMod.addImports(modResults.contents, KOTLIN_IMPORTS, false),
      newSrc: KOTLIN_STATEMENTS,
      tag: 'http-timeouts',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '    //',
    }).contents;
    return applicationConfig;
  });
}
