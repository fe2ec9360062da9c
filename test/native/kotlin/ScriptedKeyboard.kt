// A port of test/native/scriptedKeyboard.ts, with the commands of storageVectors.ts.
package app.quipstash.keyboard.logic

import java.io.File

private fun splitList(text: String) = text.split(',').filter { it.isNotEmpty() }

private fun parseContext(mimes: String, flags: String) = InputContext(
    acceptedMimes = splitList(mimes),
    isSensitive = "isSensitive" in flags,
    isIncognito = "isIncognito" in flags,
    hasFullAccess = "hasFullAccess" in flags,
    canShare = "canShare" in flags,
)

private fun describeMessage(message: Message?) = message?.let { "${it.title}/${it.detail}" }.orEmpty()

private fun describeKey(key: Key) = with(key) {
    "${action.name.replace("_", "").lowercase()}:$label:$accessibilityLabel:$width:$isHighlighted"
}

private fun describeScreen(screen: KeyboardScreen) = with(screen) {
    listOf(
        "screen ${mode.name.lowercase()} controls=$hasSearchControls hint=${setupHint.orEmpty()} query=$query",
        "chips $selectedChipId of ${chips.joinToString(",") { "${it.id}:${it.label}" }}",
        "results ${results.joinToString(",") { it.id }} notice=${describeMessage(notice)}",
        "previewed=${previewedMeme?.id.orEmpty()} downloading=${downloadingMeme?.id.orEmpty()}",
        "banner ${describeMessage(banner?.message)} share=${banner?.shareableMeme?.id.orEmpty()}",
    ) + keyRows.map { "keys ${it.joinToString(" ", transform = ::describeKey)}" }
}

class ScriptedKeyboard(private val packStates: List<PackState>) : KeyboardHost {
    val transcript = mutableListOf<String>()
    private val controller = KeyboardController(this)
    private val pendingDownloads = ArrayDeque<(Boolean) -> Unit>()
    private var keys = emptyList<Key>()
    private var failingCalls = emptyList<String>()
    private var fieldText = ""

    fun runStep(step: List<String>) {
        val (command, first, second, third) = step + listOf("", "", "")
        when (command) {
            "setPack" -> controller.setPack(loadPack(first))
            "startInput" -> controller.startInput(parseContext(first, second), splitList(third))
            "finishInput" -> controller.finishInput()
            "openSearch" -> controller.openSearch()
            "clearQuery" -> controller.clearQuery()
            "selectChip" -> controller.selectChip(first)
            "previewMeme" -> controller.previewMeme(first)
            "sendMeme" -> controller.sendMeme(first)
            "shareBannerMeme" -> controller.shareBannerMeme()
            "dismissBanner" -> controller.dismissBanner()
            "pressKey" -> keys.find { it.accessibilityLabel == first }?.let(controller::pressKey)
            "lookUpQuery" -> lookUpQuery(first, second)
            "finishDownload" -> pendingDownloads.removeFirstOrNull()?.invoke(first == "true")
            "setFailingCalls" -> failingCalls = splitList(first)
            "setFieldText" -> fieldText = first
            "fetchNewestMeme" -> transcript += fetchNewestMeme(PackStore(File(first)))
            "replaceRecents" -> transcript += replaceRecents(PackStore(File(first)), splitList(second))
            else -> error("Unknown command $command")
        }
    }

    override fun renderScreen(screen: KeyboardScreen) {
        keys = screen.keyRows.flatten()
        transcript += describeScreen(screen)
    }

    override fun downloadMedia(meme: PackMeme, onFinish: (isDownloaded: Boolean) -> Unit) {
        recordCall("downloadMedia", meme.sendFile)
        pendingDownloads.add(onFinish)
    }

    override fun readTextBeforeCursor() = fieldText
    override fun insertText(text: String) = recordCall("insertText", text)
    override fun deleteBackward() = recordCall("deleteBackward")
    override fun pressEnter() = recordCall("pressEnter")
    override fun switchKeyboard() = recordCall("switchKeyboard")
    override fun saveRecentIds(recentIds: List<String>) = recordCall("saveRecentIds", recentIds.joinToString(","))
    override fun isMediaDownloaded(meme: PackMeme) = answerCall("isMediaDownloaded", meme)
    override fun insertMedia(meme: PackMeme) = answerCall("insertMedia", meme)
    override fun copyMedia(meme: PackMeme) = answerCall("copyMedia", meme)
    override fun shareMedia(meme: PackMeme) = answerCall("shareMedia", meme)

    private fun recordCall(name: String, argument: String = "") {
        transcript += "$name($argument)"
    }

    private fun answerCall(name: String, meme: PackMeme): Boolean {
        recordCall(name, meme.sendFile)
        return name !in failingCalls
    }

    private fun loadPack(source: String) = when (source) {
        "loading" -> PackState.Loading
        "missing" -> parsePack(null)
        else -> packStates[source.toInt()]
    }

    private fun lookUpQuery(source: String, query: String) {
        transcript += "words ${tokenizeText(query).joinToString(" ") { "$it:${getStem(it)}" }}"
        val pack = (loadPack(source) as? PackState.Ready)?.pack ?: return
        transcript += rankPack(pack, query).map { "hit ${it.documentNumber} ${it.score} ${it.isExact}" }
        transcript += searchPack(pack, query).map { "meme ${it.id} ${it.thumbFile} ${it.badge} ${it.label}" }
    }
}

private fun fetchNewestMeme(store: PackStore): String {
    val meme = (store.loadPack() as? PackState.Ready)?.pack?.memes?.last() ?: return "no pack"
    val isDownloaded = store.findMediaFile(meme) != null || MediaDownloader(store).downloadMedia(meme)
    check(isDownloaded == (store.findMediaFile(meme) != null)) { "downloadMedia returned $isDownloaded in error" }
    return "sendable=$isDownloaded cache=${store.cacheDirectory.list().orEmpty().sorted().joinToString(",")}"
}

private fun replaceRecents(store: PackStore, recentIds: List<String>): String {
    val previousIds = store.readRecentIds()
    store.saveRecentIds(recentIds)
    return "recents=${previousIds.joinToString(",")}"
}
