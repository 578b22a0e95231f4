import type { monitor as english } from '../en/monitor';

export const monitor: typeof english = {
  floatingMonitor: {
    title: 'Monitor flotante',
    summary: 'Lecturas en vivo sobre otras apps',
    switchLabel: 'Mostrar el monitor',
    running: 'En marcha. Arrástralo adonde quieras.',
    stopped: 'Detenido',
    notificationsDisabled: 'Permite las notificaciones para detenerlo desde cualquier app.',
    metrics: 'Lecturas',
    metricRequired: 'Deja al menos una lectura.',
    labels: {
      ram: 'RAM en uso',
      battery: 'Nivel de batería',
      cpuTemperature: 'Temperatura de la CPU',
      cpuFrequency: 'Frecuencia de la CPU',
    },
    shortLabels: { ram: 'RAM', battery: 'Batería', cpuTemperature: 'Temp. CPU', cpuFrequency: 'Frec. CPU' },
    opacity: 'Opacidad, %',
    note: 'El monitor sigue en marcha al salir de Glassback y descansa con la pantalla apagada. Muestra la zona más caliente de la CPU y la media de los núcleos activos.',
    updateFailed: 'No se pudo actualizar el monitor flotante',
  },
  widgets: {
    title: 'Widgets',
    summary: 'Cuatro lecturas en tu pantalla de inicio',
    refreshHint: 'Toca para actualizar',
    instructions: 'Añádelo a tu pantalla de inicio',
    step1: 'Mantén pulsado un hueco de la pantalla de inicio.',
    step2: 'Toca Widgets y busca Glassback.',
    step3: 'Arrastra el widget adonde quieras.',
    note: 'El widget va en vivo mientras funciona el monitor flotante. Si no, Android lo actualiza como mucho cada 30 minutos: por eso muestra la hora de su lectura y se actualiza al tocarlo.',
  },
};
