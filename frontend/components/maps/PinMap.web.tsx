// react-native-maps has no web build.
export { PinSketch as PinMap } from "./PinSketch";
