import './app/config/zod.config'
import './global.css'

import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'

import { App } from './App'
import { defineBackgroundCheck } from './app/services/push/background-check.service'

void preventAutoHideAsync()
defineBackgroundCheck()
registerRootComponent(App)
