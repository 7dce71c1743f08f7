import "react-native-gesture-handler";
import "@/utils/configureZod";
import { registerRootComponent } from "expo";
import { App } from "@/app/App";

registerRootComponent(App);
