export const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
export const RESOURCE_DIRECTORY = 'android/app/src/main/res';
export const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/milli/diary';
