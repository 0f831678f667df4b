// Paper's theme carries Milli's color tokens beside the Material roles.
export {useTheme as useAppTheme} from 'react-native-paper';
