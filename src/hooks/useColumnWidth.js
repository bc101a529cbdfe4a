// The width of the one column that every screen lays its content in.
import { useWindowDimensions } from 'react-native';
import { COLUMN } from '../constants/metrics';

export const useColumnWidth = () => Math.floor(Math.min(COLUMN.max, useWindowDimensions().width * COLUMN.share));
